export {buildServer as default} from '../../dev/serverProcess';
