import account from './account.json';
import auth from './auth.json';
import board from './board.json';
import canvas from './canvas.json';
import cards from './cards.json';
import clients from './clients.json';
import common from './common.json';
import files from './files.json';
import projects from './projects.json';
import sharing from './sharing.json';
import site from './site.json';
import sync from './sync.json';

export const ar = {
  account,
  auth,
  board,
  canvas,
  cards,
  clients,
  common,
  files,
  projects,
  sharing,
  site,
  sync,
};
