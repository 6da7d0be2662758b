<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Majung 마중</title>
    <link rel="icon" href="/devpage/icon.png" />
    <link rel="stylesheet" href="/devpage/page.css" />
    <script type="module" src="/devpage/page.js"></script>
  </head>
  <body>
    <aside class="panel">
      <header>
        <img src="/devpage/icon.png" alt="" />
        <h1>Majung <span lang="ko">마중</span></h1>
      </header>
      <button id="tour" class="main" disabled>▶ Show me a trip</button>

      <section>
        <h2>Test logins</h2>
        <div id="logins"></div>
      </section>

      <form id="controls">
        <h2>The driver's phone</h2>
        <fieldset class="segments" aria-label="The bus">
          <label><input type="radio" name="pace" value="0" />Stand</label>
          <label><input type="radio" name="pace" value="1" />Drive</label>
          <label><input type="radio" name="pace" value="5" checked />5×</label>
          <label><input type="radio" name="pace" value="20" />20×</label>
        </fieldset>
        <label>Airplane mode<input type="checkbox" role="switch" name="airplane" /></label>
        <label>Screen off<input type="checkbox" role="switch" name="screenOff" /></label>
        <label>
          Location permission
          <select name="permission">
            <option value="undetermined undetermined">Not asked</option>
            <option value="granted granted">Always</option>
            <option value="granted denied">While using</option>
            <option value="denied denied">Denied</option>
          </select>
        </label>
        <button type="button" name="forceQuit">Force-quit the app</button>
        <details>
          <summary>Make it unkind</summary>
          <div id="troubles"></div>
        </details>
      </form>
      <p class="note">
        The academy, its people and its streets are made up. No text leaves this computer. At 5× and
        20× the phone's clock runs fast too, so the times in the texts are off.
      </p>
    </aside>

    <main>
      <section class="handset" id="driver"><h2>Driver</h2></section>
      <section class="handset" id="director"><h2>Director</h2></section>
      <section class="inbox">
        <h2>Texts that parents receive</h2>
        <ol id="texts" aria-live="polite"></ol>
      </section>
    </main>

    <template id="handset">
      <div class="frame">
        <div class="status">
          <time></time><span class="service"></span><span class="signal"></span>
        </div>
        <iframe></iframe>
        <button class="cover locked" hidden>
          <time></time><span class="service"></span><small>The screen is off. Tap to unlock.</small>
        </button>
        <button class="cover home" hidden><img src="/devpage/icon.png" alt="" />Open Majung</button>
        <button class="banner" hidden><b></b><span></span></button>
      </div>
      <p class="spoken"></p>
    </template>
  </body>
</html>
