// Usage: npm run build:engine [-- FURTHER_CMAKE_TARGET...]
import {buildEngineTargets} from '../node/engineBuild';
import {runMain} from '../node/runMain';

runMain(() => buildEngineTargets(process.argv.slice(2)));
