import account from './account.json';
import auth from './auth.json';
import canvas from './canvas.json';
import cards from './cards.json';
import common from './common.json';
import files from './files.json';
import projects from './projects.json';
import sync from './sync.json';

export const en = { account, auth, canvas, cards, common, files, projects, sync };
