import auth from './auth.json';
import common from './common.json';
import legal from './legal.json';
import profile from './profile.json';
import ring from './ring.json';
import settings from './settings.json';
import today from './today.json';

export const en = { auth, common, legal, profile, ring, settings, today };
