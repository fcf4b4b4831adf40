import {screen} from '@testing-library/react-native';
import {selectPreset, selectPresets} from '../../store/presets';
import {enterText, pressControl, renderScreen} from '../support/renderScreen';

test('a new preset is added after the built-in ones', async () => {
  const {store} = await renderScreen('presetForm');

  await enterText('Name', ' Print ');
  await pressControl('PNG');
  await pressControl('Save');

  expect(selectPresets(store.getState()).at(-1)).toMatchObject({
    name: 'Print',
    format: 'png',
    maxLongEdge: null,
  });
});

test.each(['12000', '12,000', '12.000', ' 12 000 '])(
  'the long edge "%s" is read as 12000',
  async text => {
    const {store} = await renderScreen('presetForm', {presetId: 'jpeg-share'});

    await enterText('Long edge', text);
    await pressControl('Save');

    expect(selectPreset(store.getState(), 'jpeg-share').maxLongEdge).toBe(
      12000,
    );
  },
);

test.each(['', '100', '4096.5', 'large'])(
  'the long edge "%s" is refused with the valid range',
  async text => {
    const {navigator} = await renderScreen('presetForm', {
      presetId: 'jpeg-share',
    });

    await enterText('Long edge', text);
    await pressControl('Save');

    expect(
      screen.getByText('Enter a whole number from 512 to 1,000,000'),
    ).toBeOnTheScreen();
    expect(navigator.pop).not.toHaveBeenCalled();
  },
);

test('a preset without a name is refused', async () => {
  await renderScreen('presetForm');

  await pressControl('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  const {navigator} = await renderScreen('presetForm');

  await enterText('Name', 'Print');
  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(navigator.pop).not.toHaveBeenCalled();
});
