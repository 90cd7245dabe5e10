import 'moment/locale/ar';
