#!/usr/bin/env node
import '../server/src/cli/main.js';
