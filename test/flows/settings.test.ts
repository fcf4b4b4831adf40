import {launchPhone} from './support/launchPhone';

test('a setting changed on the Settings screen survives a relaunch', async () => {
  const phone = await launchPhone();
  await phone.tap('Settings');
  await phone.tap('HDR');
  await phone.page.evaluate('window.cyclora.app.persistor.flush()');

  await phone.relaunch();
  await phone.tap('Settings');

  expect(await phone.page.getByRole('switch', {name: 'HDR'}).isChecked()).toBe(
    true,
  );
});
