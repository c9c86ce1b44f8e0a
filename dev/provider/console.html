<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <title>Stand-in provider</title>
  <style>
    :root {
      color-scheme: light dark;
      font: 15px system-ui;
    }
    body {
      max-width: 1100px;
      margin: 24px auto;
      padding: 0 16px;
    }
    main {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
      gap: 8px 32px;
    }
    label {
      display: grid;
      grid-template-columns: 100px minmax(0, 1fr);
      margin-bottom: 8px;
    }
    input,
    select,
    button {
      font: inherit;
    }
    [type='checkbox'] {
      justify-self: start;
    }
    output {
      margin-left: 8px;
      overflow-wrap: anywhere;
    }
    li {
      margin-bottom: 8px;
      white-space: pre-wrap;
    }
    img {
      display: block;
      max-height: 120px;
    }
  </style>
  <h1>Stand-in provider</h1>
  <p>Posts signed events to North Yard's channels, and takes their replies.</p>
  <main>
    <form>
      <h2>A buyer writes</h2>
      <label
        >Channel
        <select name="kind">
          <option>classifieds</option>
          <option>marketplace</option>
        </select></label
      >
      <label>Name <input name="name" value="Anton" /></label>
      <label>Phone <input name="phone" value="+7 924 555-12-34" /></label>
      <label>Subject <input name="title" value="Tail light" /></label>
      <label>Article <input name="article" value="A120" /></label>
      <label>Text <input name="text" value="Is it still for sale?" /></label>
      <label>With a photo <input name="photo" type="checkbox" /></label>
      <button>Send the message</button><output></output>
    </form>
    <form>
      <h2>A call ends</h2>
      <input name="kind" type="hidden" value="telephony" />
      <label
        >Direction
        <select name="direction">
          <option>in</option>
          <option>out</option>
        </select></label
      >
      <label
        >Outcome
        <select name="outcome">
          <option value="answered">answered, with a recording</option>
          <option value="missed">not answered</option>
        </select></label
      >
      <label>Phone <input name="phone" value="+7 423 255-50-17" /></label>
      <label>Employee <input name="employee" /></label>
      <label>Article <input name="article" value="A120" /></label>
      <button>Report the call</button><output></output>
    </form>
    <form>
      <h2>A parcel moves</h2>
      <input name="kind" type="hidden" value="carrier" />
      <label>Deal number <input name="deal" value="1" /></label>
      <label>Tracking <input name="tracking" value="TF-204918" /></label>
      <label
        >Status
        <select name="status">
          <option>shipped</option>
          <option>in_transit</option>
          <option>arrived</option>
          <option>delivered</option>
          <option>returned</option>
        </select></label
      >
      <button>Report the status</button><output></output>
    </form>
    <form>
      <h2>Replies</h2>
      <label
        >The provider
        <select name="mood" id="mood">
          <option value="working">takes them</option>
          <option value="down">is down</option>
          <option value="refusing">refuses them</option>
        </select></label
      >
      <output></output>
      <ol id="replies"></ol>
    </form>
  </main>
  <script type="module">
    const mood = document.querySelector('#mood');
    mood.onchange = () => mood.form.requestSubmit();

    addEventListener('submit', async event => {
      event.preventDefault();
      const body = JSON.stringify(
        Object.fromEntries(new FormData(event.target)),
      );
      const answer = await fetch('/provider', { method: 'POST', body });
      event.target.querySelector('output').value = await answer.text();
    });

    function rowOf({ conversation, text, files }) {
      const row = document.createElement('li');
      const pictures = files.map(({ name, mediaType, content }) =>
        Object.assign(new Image(), {
          alt: name,
          src: `data:${mediaType};base64,${content}`,
        }),
      );
      row.append(`To “${conversation.id}”: ${text}`, ...pictures);
      return row;
    }

    async function refresh() {
      const state = await (await fetch('/provider/state')).json();
      document
        .querySelector('#replies')
        .replaceChildren(...state.replies.map(rowOf));
      return state;
    }
    mood.value = (await refresh()).mood;
    setInterval(refresh, 1000);
  </script>
</html>
