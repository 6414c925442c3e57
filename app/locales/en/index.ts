import account from './account.json';
import calendar from './calendar.json';
import capture from './capture.json';
import cards from './cards.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import family from './family.json';
import inbox from './inbox.json';
import reminders from './reminders.json';
import settings from './settings.json';
import sync from './sync.json';
import trips from './trips.json';
import vault from './vault.json';

export const en = {
  account,
  calendar,
  capture,
  cards,
  chat,
  common,
  errors,
  family,
  inbox,
  reminders,
  settings,
  sync,
  trips,
  vault,
};
