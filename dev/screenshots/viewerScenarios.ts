import type {Scenario} from './scenario';

export const VIEWER_SCENARIOS: Scenario[] = [];
