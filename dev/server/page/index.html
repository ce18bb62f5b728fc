<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cab Fleet Dispatch demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/demo/page.css" />
    <script type="module" src="/demo/inbox.js"></script>
  </head>
  <body>
    <main>
      <p class="label">Cab Fleet Dispatch</p>
      <h1>Demo Cabs is at work</h1>
      <p class="lead">
        Twelve simulated drivers are on the streets, calls keep coming in, and a month of trips is in the
        books. Open the owner and the driver side by side.
      </p>

      <a class="docket" href="/demo/enter/owner" target="_blank">
        <span class="stub" aria-hidden="true">01</span>
        <span><strong>Enter as the owner</strong> Watch the map, book a trip and read the reports.</span>
      </a>
      <a class="docket" href="/demo/enter/driver" target="_blank">
        <span class="stub" aria-hidden="true">02</span>
        <span
          ><strong>Enter as a driver</strong> You are Demo Driver 13. Start your trip, and a simulated GPS
          drives you to the drop.</span
        >
      </a>
      <a class="docket" href="/demo/enter/newcomer" target="_blank">
        <span class="stub" aria-hidden="true">03</span>
        <span
          ><strong>Register a new company</strong> Sign in with any email address. Its code arrives in the
          inbox below.</span
        >
      </a>
      <p class="note">The first visit can take a minute, while the app is bundled.</p>

      <h2 class="label">Inbox</h2>
      <ul id="inbox" aria-live="polite"></ul>
      <p class="note" id="no-mail">No mail yet. Sign-in codes show here and are sent nowhere else.</p>
      <template id="mail">
        <li class="docket">
          <span class="stub"></span><span><strong></strong> Sign-in code</span>
        </li>
      </template>
    </main>
  </body>
</html>
