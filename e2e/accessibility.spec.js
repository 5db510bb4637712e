const {test, expect} = require('./support/test');
const {tour} = require('./support/tour');

const TARGET = 48;

async function findFaults(target) {
  const {violations} = await window.axe.run();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
  const small = [
    ...document.querySelectorAll(
      'button, input, textarea, [role=radio], [role=tab]',
    ),
  ]
    .filter(
      control =>
        control.offsetParent &&
        Math.min(control.offsetWidth, control.offsetHeight) < target,
    )
    .map(control => `small target: ${control.outerHTML.slice(0, 120)}`);
  return [...serious, ...small];
}

for (const [colorScheme, locale] of [
  ['light', 'en-GB'],
  ['dark', 'ja-JP'],
]) {
  test.describe(() => {
    test.use({colorScheme, locale, viewport: {width: 320, height: 640}});

    test(`every ${colorScheme} screen passes axe, and its controls fit a thumb`, async ({
      app,
      page,
    }) => {
      await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
      const faults = [];
      await tour(app, async name => {
        faults.push(
          ...(await page.evaluate(findFaults, TARGET)).map(
            fault => `${name}: ${fault}`,
          ),
        );
      });
      expect(faults).toEqual([]);
    });
  });
}
