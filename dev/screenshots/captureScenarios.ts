import type {Scenario} from './scenario';

export const CAPTURE_SCENARIOS: Scenario[] = [];
