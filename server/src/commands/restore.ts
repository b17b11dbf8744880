import {restore} from '../backup/restore';
import {runFileCommand} from './fileCommand';

await runFileCommand('restore', restore);
