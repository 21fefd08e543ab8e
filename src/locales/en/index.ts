import account from './account.json';
import api from './api.json';
import blocking from './blocking.json';
import browser from './browser.json';
import common from './common.json';
import disclosure from './disclosure.json';
import filters from './filters.json';
import insights from './insights.json';
import links from './links.json';
import lock from './lock.json';
import onboarding from './onboarding.json';
import page from './page.json';
import permissions from './permissions.json';
import roadmap from './roadmap.json';
import settings from './settings.json';
import storage from './storage.json';
import support from './support.json';

export const en = {
    account,
    api,
    blocking,
    browser,
    common,
    disclosure,
    filters,
    insights,
    links,
    lock,
    onboarding,
    page,
    permissions,
    roadmap,
    settings,
    storage,
    support,
};
