import settings from '../../app.json';

export const serverUrl = settings.serverUrl;
