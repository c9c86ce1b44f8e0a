import { button } from './fixtures';

/** Two taps on one spot, whatever the first has brought there. */
export async function tapTwice(page, name) {
  const target = button(page, name).last();
  await target.click({ trial: true });
  await target.evaluate(async element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const spot = { clientX: x + width / 2, clientY: y + height / 2 };
    const press = () =>
      document
        .elementFromPoint(spot.clientX, spot.clientY)
        .dispatchEvent(new MouseEvent('click', { ...spot, bubbles: true }));
    // On the page's own timer, which a busy machine cannot put after the app's.
    const pause = new Promise(resume => setTimeout(resume, 120));
    press();
    await pause;
    press();
  });
}
