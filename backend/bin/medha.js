#!/usr/bin/env node
import '../dist/medha.js';
