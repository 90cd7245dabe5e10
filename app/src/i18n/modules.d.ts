declare module 'moment/locale/*';
declare module 'moment/dist/locale/*';
