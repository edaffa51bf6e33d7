import { By, until } from 'selenium-webdriver';

const WAIT_MS = 15_000;

const named = name => `[@aria-label="${name}" or normalize-space()="${name}"]`;

// What a user does on a page. Each step waits for its element to be usable.
export const pageSteps = driver => {
  // Covered screens stay in the page, so only what is displayed counts.
  const withElement = async (xpath, action) => {
    let failure = 'Not on the screen';
    const attempt = async () => {
      for (const element of await driver.findElements(By.xpath(xpath))) {
        if ((await element.isDisplayed()) && (await element.isEnabled())) {
          return { result: await action(element) };
        }
      }
    };
    const tryOnce = () =>
      attempt().catch(error => {
        failure = error.message;
      });
    const { result } = await driver.wait(tryOnce, WAIT_MS).catch(async () => {
      const page = await driver.findElement(By.css('body')).getText();
      throw new Error(`${failure}: ${xpath}\nThe page says:\n${page}`);
    });
    return result;
  };

  const click = xpath => withElement(xpath, element => element.click());
  const press = (name, within = '') =>
    click(`${within}//*[self::a or self::button or @role]${named(name)}`);
  const field = label =>
    `//*[self::input or self::textarea][@aria-label="${label}" or @id=//label[normalize-space(text())="${label}"]/@for]`;

  return {
    withElement,
    click,
    open: url => driver.get(url),
    reload: () => driver.navigate().refresh(),
    // Resolves once the whole build is cached.
    untilInstalled: () =>
      driver.executeScript(() => navigator.serviceWorker.ready.then(() => {})),
    press,
    focus: label => click(field(label)),
    type: (label, text) =>
      withElement(field(label), element => element.sendKeys(text)),
    read: xpath => withElement(xpath, element => element.getText()),
    see: text => withElement(`//*[contains(text(), "${text}")]`, () => {}),
    // Under automation WebKit cancels its file dialog at once, so this keeps it
    // from opening.
    async chooseFile(buttonName, path) {
      await driver.executeScript(() =>
        document.addEventListener('click', event => {
          if (event.target.type === 'file') {
            event.preventDefault();
          }
        }),
      );
      await press(buttonName);
      const input = until.elementLocated(By.css('input[type=file]'));
      await driver.wait(input, WAIT_MS).sendKeys(path);
    },
  };
};
