// Vite takes moment's ES module, which has locale files of its own.
import 'moment/dist/locale/ar';
