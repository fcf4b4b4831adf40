import {launchChromium} from '../../../dev/driver/chromium';
import {openPhone} from '../../../dev/driver/phone';

let browser;
let phone;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  await phone.close();
  expect(phone.consoleProblems).toEqual([]);
});

afterAll(() => browser.close());

/** Opens a fresh install on the real engine. The test fails if the console shows an error or a warning. */
export const launchPhone = async (options = {}) => {
  phone = await openPhone(
    browser,
    JSON.parse(process.env.PREVIEW_ADDRESS),
    options,
  );
  return phone;
};
