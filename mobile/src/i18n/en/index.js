import auth from './auth.json';
import chat from './chat.json';
import coaching from './coaching.json';
import common from './common.json';
import legal from './legal.json';
import meals from './meals.json';
import notices from './notices.json';
import premium from './premium.json';
import profile from './profile.json';
import programmeBuilder from './programmeBuilder.json';
import review from './review.json';
import ring from './ring.json';
import settings from './settings.json';
import today from './today.json';
import tracking from './tracking.json';
import trainer from './trainer.json';
import training from './training.json';

export const en = {
    auth,
    chat,
    coaching,
    common,
    legal,
    meals,
    notices,
    premium,
    profile,
    programmeBuilder,
    review,
    ring,
    settings,
    today,
    tracking,
    trainer,
    training,
};
