import {Appearance} from 'react-native';
import type {Settings} from '../../domain/settings';
import {resolveTheme, type Theme} from '../../helpers/theme';
import type {App} from '../../store/launchApp';
import {selectSettings} from '../../store/settings';

/** What the native bars follow. */
export interface Presentation {
  theme: Theme;
  language: Settings['language'];
}

export const getPresentation = ({store}: App): Presentation => {
  const {appearance, language} = selectSettings(store.getState());
  return {
    theme: resolveTheme(appearance, Appearance.getColorScheme()),
    language,
  };
};

/** Calls `listener` after each change, for the life of the process. */
export const watchPresentation = (
  app: App,
  listener: (presentation: Presentation) => void,
): void => {
  let previous = getPresentation(app);
  const reportChange = (): void => {
    const current = getPresentation(app);
    if (
      current.theme !== previous.theme ||
      current.language !== previous.language
    ) {
      previous = current;
      listener(current);
    }
  };
  app.store.subscribe(reportChange);
  Appearance.addChangeListener(reportChange);
};
