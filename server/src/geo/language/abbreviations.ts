/** Each entry is a word, then its short forms. */
function table(text: string): string[][] {
  return text.split(',').map((entry) => entry.trim().split(/\s+/));
}

const STREET_TYPES = table(`
  street st str, road rd, avenue ave av, boulevard blvd bd bvd boul, drive dr, lane ln, court ct, place pl,
  square sq, terrace ter terr tce, highway hwy, parkway pkwy, expressway expy, freeway fwy, circle cir,
  crescent cres, close cl, gardens gdns, grove gr, alley aly, trail trl, turnpike tpke, plaza plz pl pza,
  parade pde, way wy, route rte,
  strasse str, platz pl, weg, allee, gasse, damm, ring, ufer, chaussee ch,
  rue r, chemin ch, impasse imp, quai, faubourg fbg, calle c cl, avenida av avda, paseo, carretera ctra,
  avinguda av, carrer c, carrera cra, rua r, praca pc, travessa tv, via v, viale vle, piazza pza, corso cso,
  straat str, laan ln, plein pl, gracht, kade, gatan g, vagen v, gata, gate gt, veien vn, gade, vej, katu, tie,
  kuja, ulica ul, ulice ul, ulitsa ul, vulytsya vul, aleja al, plac pl, namesti nam, utca u, strada str,
  bulevardul bd, prospekt pr prosp, pereulok per, ploshchad pl, bulvar bul, shosse sh, naberezhnaya nab,
  caddesi cad cd, sokak sok sk, bulvari blv, jalan jl jln, odos, leoforos leof`);

const OTHER_WORDS = table(`
  north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw,
  saint st, sainte ste, sankt st, sint st, santa sta, santo sto, san s, sao s,
  mount mt, fort ft, great gt,
  doctor dr, doktor dr, docteur dr, professor prof, general gen gral, junior jr, burgermeister bgm,
  burgemeester burg, centraal cs,
  international intl, university univ uni, universitat uni, hospital hosp, station stn sta,
  centre center ctr, center centre, theatre theater, harbour harbor, heights hts, junction jct,
  hauptbahnhof hbf hb, bahnhof bf bhf, krankenhaus kh, grosse gr, kleine kl,
  first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th, ninth 9th,
  tenth 10th`);

const FILLERS = `the of and at in to near de du des la le les el los del della di da do der die das dem den
  am an im zum zur und van von et
  by from pick up pickup entrance outside opposite behind front rear corner bei vor hinter gegenuber eingang ecke`.split(
  /\s+/,
);

/** Street types that some languages join to the name, and that people type apart. */
const JOINED_TYPE =
  /^(.{3,}?)(strasse|str|platz|pl|weg|allee|gasse|damm|ring|ufer|chaussee|straat|laan|ln|plein|gracht|kade|gatan|vagen|gata|veien|vn|gade|vej|katu|tie|kuja)$/;

const MINOR_WORDS = new Set([...STREET_TYPES.flat(), ...FILLERS]);
const synonyms = new Map<string, string[]>();
const shortest = new Map<string, string>();

for (const [word = '', ...shortForms] of [...STREET_TYPES, ...OTHER_WORDS]) {
  shortest.set(word, shortForms[0] ?? word);
  for (const short of shortForms) {
    synonyms.set(word, [...(synonyms.get(word) ?? []), short]);
    synonyms.set(short, [...(synonyms.get(short) ?? []), word]);
  }
}

/** "gerberstrasse" gives "gerber" and "strasse"; any other word stays whole. */
export function splitStreetType(word: string): string[] {
  return JOINED_TYPE.exec(word)?.slice(1) ?? [word];
}

export function isJoinedStreetType(word: string): boolean {
  return splitStreetType(`any${word}`)[1] === word;
}

/** The word itself and its longer or shorter forms: "st" gives "street" and "saint" too. */
export function formsOf(word: string): string[] {
  const [stem, type] = splitStreetType(word);
  const joined = type ? (synonyms.get(type) ?? []).map((form) => stem + form) : [];
  return [word, ...(synonyms.get(word) ?? joined)];
}

/** The same for "East Pratt Street" and "E Pratt St". */
export function nameKey(words: string[]): string {
  return words
    .flatMap(splitStreetType)
    .map((word) => shortest.get(word) ?? word)
    .join('');
}

/** Whether a word says little about which place is meant, and is often left out. */
export function isMinor(word: string): boolean {
  return MINOR_WORDS.has(word) || /^[a-z]$/.test(word);
}
