@font-face {
  font-family: Plex;
  src: url('/demo/fonts/regular');
}
@font-face {
  font-family: Plex;
  font-weight: 600;
  src: url('/demo/fonts/bold');
}
@font-face {
  font-family: 'Plex Mono';
  font-weight: 600;
  src: url('/demo/fonts/mono');
}

:root {
  color-scheme: light dark;
  --faint: light-dark(#5a5241, #b0aea5);
  --rule: light-dark(#d3c6a8, #363e4e);
  background: light-dark(#efe6d2, #12151d);
  color: light-dark(#201c16, #f1ebdc);
  font:
    16px/22px Plex,
    sans-serif;
}

main {
  max-width: 600px;
  margin: 8vh auto;
  padding: 0 8px;
}
h1 {
  margin: 8px 0;
  font-size: 30px;
  line-height: 36px;
  font-weight: 600;
}
h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 32px;
}
h2::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--rule);
}
ul {
  margin: 0;
  padding: 0;
}
ul:has(li) + #no-mail {
  display: none;
}
.label {
  font:
    600 11px/14px 'Plex Mono',
    monospace;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.label,
.lead,
.note {
  color: var(--faint);
}
.lead {
  margin: 0 0 24px;
}
.note {
  font-size: 13px;
}

.docket {
  display: flex;
  margin-bottom: 8px;
  border: 1px solid var(--rule);
  border-radius: 3px;
  background: light-dark(#fffcf4, #1c212c);
  color: inherit;
  text-decoration: none;
}
a.docket:hover {
  background: light-dark(#e6dbc2, #2a3140);
}
a.docket::after {
  content: '→' / '';
  margin: auto 16px auto auto;
}
.docket > span {
  padding: 16px;
  overflow-wrap: anywhere;
}
.docket strong {
  display: block;
  font-size: 17px;
  font-weight: 600;
}
.stub {
  flex: none;
  border-right: 1px dashed var(--rule);
  font:
    600 22px/24px 'Plex Mono',
    monospace;
}
li .stub {
  user-select: all;
}
