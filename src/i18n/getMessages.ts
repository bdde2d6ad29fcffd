import type { Language } from '../domain/enums';
import { account } from './messages/account';
import { cards } from './messages/cards';
import { common } from './messages/common';
import { data } from './messages/data';
import { designs } from './messages/designs';
import { destinations } from './messages/destinations';
import { discounts } from './messages/discounts';
import { errors } from './messages/errors';
import { help } from './messages/help';
import { home } from './messages/home';
import { insights } from './messages/insights';
import { legal } from './messages/legal';
import { map } from './messages/map';
import { memories } from './messages/memories';
import { notifications } from './messages/notifications';
import { onboarding } from './messages/onboarding';
import { photos } from './messages/photos';
import { pro } from './messages/pro';
import { profiles } from './messages/profiles';
import { seasons } from './messages/seasons';
import { settings } from './messages/settings';
import { statistics } from './messages/statistics';
import { trips } from './messages/trips';
import { visits } from './messages/visits';
import { weather } from './messages/weather';

export function getMessages(language: Language) {
  return {
    account: account[language],
    cards: cards[language],
    common: common[language],
    data: data[language],
    designs: designs[language],
    destinations: destinations[language],
    discounts: discounts[language],
    errors: errors[language],
    help: help[language],
    home: home[language],
    insights: insights[language],
    legal: legal[language],
    map: map[language],
    memories: memories[language],
    notifications: notifications[language],
    onboarding: onboarding[language],
    photos: photos[language],
    pro: pro[language],
    profiles: profiles[language],
    seasons: seasons[language],
    settings: settings[language],
    statistics: statistics[language],
    trips: trips[language],
    visits: visits[language],
    weather: weather[language],
  };
}
