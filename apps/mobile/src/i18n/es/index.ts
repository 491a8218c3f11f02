import account from './account.json';
import appLock from './appLock.json';
import citadel from './citadel.json';
import common from './common.json';
import explore from './explore.json';
import habits from './habits.json';
import journal from './journal.json';
import library from './library.json';
import onboarding from './onboarding.json';
import podcast from './podcast.json';
import reminders from './reminders.json';
import review from './review.json';
import settings from './settings.json';
import subscription from './subscription.json';
import sync from './sync.json';
import teachings from './teachings.json';
import timeline from './timeline.json';
import today from './today.json';
import transfer from './transfer.json';

export const es = {
  account,
  appLock,
  citadel,
  common,
  explore,
  habits,
  journal,
  library,
  onboarding,
  podcast,
  reminders,
  review,
  settings,
  subscription,
  sync,
  teachings,
  timeline,
  today,
  transfer,
};
