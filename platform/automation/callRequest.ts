import {createRequestError} from '../../automation/errors';
import {parseBoolean} from '../../automation/settings';
import type {StitchRequest} from '../../automation/stitch';
import {PROJECTIONS, type Projection} from '../../domain/panorama';
import type {App} from '../../store/launchApp';

/** What the Swift and Kotlin code sends. Every parameter is text, as automation apps pass it. */
export type CallRequest =
  | ({action: 'stitch'} & StitchParameters)
  | {action: 'getSetting'; key?: string}
  | {action: 'setSetting'; key?: string; value?: string}
  | {action: 'getExportPresets'};

export interface StitchParameters {
  projection?: string;
  presetId?: string;
  deghost?: string;
  autoCrop?: string;
}

export type StitchChoices = Omit<StitchRequest, 'files' | 'outputDirectory'>;

const parseProjection = (app: App, text?: string): Projection | undefined => {
  const projection = PROJECTIONS.find(name => name === text);
  if (text && !projection) {
    throw createRequestError(app, 'expectedChoice', {
      key: 'projection',
      choices: PROJECTIONS.join(', '),
    });
  }
  return projection;
};

const parseFlag = (
  app: App,
  key: string,
  text?: string,
): boolean | undefined => {
  if (!text) {
    return undefined;
  }
  const flag = parseBoolean(text);
  if (flag === null) {
    throw createRequestError(app, 'expectedBoolean', {key});
  }
  return flag;
};

/** An absent or empty parameter leaves the action's default. */
export const parseStitchParameters = (
  app: App,
  parameters: StitchParameters,
): StitchChoices => ({
  projection: parseProjection(app, parameters.projection),
  presetId: parameters.presetId || undefined,
  deghost: parseFlag(app, 'deghost', parameters.deghost),
  autoCrop: parseFlag(app, 'autoCrop', parameters.autoCrop),
});
