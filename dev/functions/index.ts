import '../no-metadata-server';
import { join } from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '@server/createFunctions';
import { contextSource } from '@server/openContext';
import { devSettings, standInAdapters } from '../stand-ins';
import { movableClock } from '../stand-ins/clock';
import { devSite } from './site';

const db = getFirestore(initializeApp());
const ports = { ...standInAdapters(db), clock: movableClock(db) };
const settings = devSettings(join(__dirname, 'assets'));

module.exports = { ...createFunctions(ports, settings), dev: devSite(contextSource(ports, settings)) };
