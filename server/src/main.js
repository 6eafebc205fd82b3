import { readConfig } from './config.js';
import { runProgram, serve } from './run.js';

await runProgram(() => serve(readConfig(process.env)));
