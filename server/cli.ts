#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { foldersOf } from './folders';
import { serveCatalog } from './serve';
import { readSettings } from './settings';

const settings = readSettings(process.env);
void serveCatalog(settings, foldersOf(fileURLToPath(new URL('..', import.meta.url)), settings.dataDir));
