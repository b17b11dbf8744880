import {backUp} from '../backup/backUp';
import {runFileCommand} from './fileCommand';

await runFileCommand('backup', backUp);
