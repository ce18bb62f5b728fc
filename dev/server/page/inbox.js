/* global document */
const list = document.querySelector('#inbox');
const template = document.querySelector('#mail');
let shown = '[]';

function row({ to, text }) {
  const mail = template.content.cloneNode(true);
  mail.querySelector('.stub').textContent = /\d{8}/.exec(text)?.[0];
  mail.querySelector('strong').textContent = to;
  return mail;
}

async function refresh() {
  const latest = await fetch('/demo/inbox').then(
    (reply) => reply.text(),
    () => shown,
  );
  // Drawing the same mail again would undo a selection that is about to be copied.
  if (latest !== shown) list.replaceChildren(...JSON.parse(latest).map(row));
  shown = latest;
}

setInterval(refresh, 1000);
await refresh();
