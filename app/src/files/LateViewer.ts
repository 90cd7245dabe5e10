export { PictureViewer as LateViewer } from './PictureViewer';
