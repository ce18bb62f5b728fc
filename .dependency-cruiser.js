const tests = '\\.test\\.tsx?$';
const deviceLibraries =
  'node_modules/(expo-(audio|background-task|battery|clipboard|crypto|document-picker|file-system|intent-launcher|localization|location|notifications|print|secure-store|sharing|sqlite|task-manager)|@react-native-community/netinfo|idb)/';

// A server feature imports only from its own line and those below it.
const serverLayers = [
  'sync|imports|exports|reports|housekeeping|attention|dashboard',
  'trips|auth|companies|staff|places',
  'fleet|customers|tracking',
  'alerts|live|geo',
  'db|settings',
];

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'the-release-has-no-stand-ins',
      { path: '^(core|server|client|app)/', pathNot: tests },
      { path: '^(dev|test|bench)/' },
    ),
    forbid('core-stands-alone', { path: '^core/', pathNot: tests }, { path: '^(server|client|app)/' }),
    forbid(
      'shared-code-runs-on-a-phone',
      { path: '^(core|client)/', pathNot: tests },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'the-server-meets-clients-in-core',
      { path: '^server/', pathNot: tests },
      { path: '^(client|app)/' },
    ),
    forbid(
      'clients-meet-the-server-in-core',
      { path: '^(client|app)/', pathNot: tests },
      { path: '^server/' },
    ),
    forbid(
      'the-client-needs-no-screen',
      { path: '^client/', pathNot: tests },
      { path: '^app/|node_modules/(react|expo)' },
    ),
    forbid(
      'devices-stay-in-platform',
      { path: '^app/src/', pathNot: `^app/src/platform/|${tests}` },
      { path: deviceLibraries },
    ),
    forbid(
      'maps-stay-in-map',
      { path: '^app/src/', pathNot: `^app/src/map/|${tests}` },
      { path: 'node_modules/.*maplibre' },
    ),
    ...serverLayers
      .slice(1)
      .map((layer, index) =>
        forbid(
          `server-layer-${index + 2}-imports-downward`,
          { path: `^server/src/(${layer})/`, pathNot: tests },
          { path: `^server/src/(${serverLayers.slice(0, index + 1).join('|')})/` },
        ),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|dev/app)/(dist|\\.expo|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
