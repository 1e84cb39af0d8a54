import settings from '../../app.json';

export const serverUrl: string = settings.serverUrl;
