export default function stopServer() {
  return globalThis.site.close();
}
