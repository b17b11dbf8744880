import {randomUUID} from 'node:crypto';
import {waitUntil} from '../../../../dev/waitUntil';
import {management, ownManagement, signedIn} from './access';
import {listOf, made, nothing} from './inputs';

const newCode = () => randomUUID().slice(0, 8);

const centerFields = () => ({
  code: newCode(),
  name: 'Mây Lam Mall',
  address: '9 Lê Lợi, Huế',
  lat: 16.46,
  lng: 107.59,
  hours: [{weekday: 1, open: '09:00', close: '22:00'}],
});
const floorFields = ({center}) => ({centerId: center.id, label: newCode()});
const unitFields = ({center}) => ({centerId: center.id, code: newCode()});
const categoryFields = () => ({
  code: newCode(),
  nameVi: 'Cà phê',
  nameEn: 'Coffee',
  keywordsVi: ['nâu đá'],
});

const storeFields = async scene => ({
  centerId: scene.center.id,
  floorId: (await scene.make('POST /centers/:centerId/floors')).id,
  unitCode: newCode(),
  name: 'Cà Phê Lá Me',
  pinX: 0.5,
  pinY: 0.5,
});

async function importFiles({caller}) {
  const csv = `code,name_vi,name_en\n${newCode()},Trà,Tea\n`;
  return {
    fileUrls: [(await caller.upload('import', csv, 'categories.csv')).url],
  };
}

async function checkedImport({make, ask, caller}) {
  const {id} = await make('POST /imports', caller);
  const isReady = async () =>
    (await ask(caller, 'GET /imports/:id', {id})).status === 'ready';
  await waitUntil(isReady);
  return {id};
}

export const directoryRoutes = {
  'GET /directory': [signedIn, nothing],
  'GET /centers': [signedIn, nothing],
  'GET /centers/:id': [signedIn, ({center}) => ({id: center.id})],
  'POST /centers': [management, centerFields],
  'PATCH /centers/:id': [
    ownManagement,
    ({center}) => ({
      id: center.id,
      specialHours: [{date: '2027-02-06', note: 'Tết'}],
    }),
  ],
  'DELETE /centers/:id': [ownManagement, made('POST /centers')],
  'POST /centers/:centerId/floors': [ownManagement, floorFields],
  'PATCH /floors/:id': [
    ownManagement,
    scene => made('POST /centers/:centerId/floors', {label: newCode()})(scene),
  ],
  'DELETE /floors/:id': [ownManagement, made('POST /centers/:centerId/floors')],
  'GET /centers/:centerId/units': [
    ownManagement,
    async ({make, center}) => {
      await make('POST /centers/:centerId/units');
      return {centerId: center.id};
    },
  ],
  'POST /centers/:centerId/units': [ownManagement, unitFields],
  'DELETE /centers/:centerId/units': [
    ownManagement,
    async scene => {
      const unit = unitFields(scene);
      await scene.ask(scene.staff, 'POST /centers/:centerId/units', unit);
      return unit;
    },
  ],
  'POST /categories': [management, categoryFields],
  'PATCH /categories/:id': [
    management,
    made('POST /categories', {nameEn: 'Café'}),
  ],
  'DELETE /categories/:id': [management, made('POST /categories')],
  'GET /stores': [signedIn, listOf('POST /stores')],
  'GET /stores/:id': [signedIn, made('POST /stores')],
  'POST /stores': [ownManagement, storeFields],
  'PATCH /stores/:id': [
    ownManagement,
    made('POST /stores', {name: 'Trà Lá Me'}),
  ],
  'DELETE /stores/:id': [ownManagement, made('POST /stores')],
  'GET /imports': [management, scene => checkedImport(scene).then(() => ({}))],
  'POST /imports': [management, importFiles],
  'GET /imports/:id': [ownManagement, checkedImport],
  'POST /imports/:id/confirm': [ownManagement, checkedImport],
};
