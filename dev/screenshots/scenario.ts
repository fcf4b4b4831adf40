import type {Phone, PhoneOptions} from '../driver/phone';

/** Walks through related states of the app, starting from a fresh install. */
export interface Scenario {
  name: string;
  options?: Pick<PhoneOptions, 'controls' | 'settings'>;
  /** `takeScreenshot` saves the current state under `name` in every selected size, appearance and language. */
  run(phone: Phone, takeScreenshot: TakeScreenshot): Promise<void>;
}

export type TakeScreenshot = (
  name: string,
  options?: {isLandscape?: boolean},
) => Promise<void>;
