import type {Scenario} from './scenario';

export const PROJECT_SCENARIOS: Scenario[] = [];
