import { useState } from 'react';

import Drivers from './Drivers/Drivers.js';
import Routes from './Routes/Routes.js';
import Students from './Students/Students.js';
import Tabs from './components/Tabs.js';
import { useT } from '../../state/language.js';
import Button from '../Shared/Button.js';
import Screen from '../Shared/Screen.js';

const TABS = {
  students: { List: Students, form: 'StudentForm' },
  routes: { List: Routes, form: 'RouteForm' },
  drivers: { List: Drivers, form: 'DriverForm' },
};

/** The academy's students, routes and drivers. */
const Academy = ({ navigation, route: { params } }) => {
  const t = useT();
  const [tab, setTab] = useState(params?.tab ?? 'students');
  const { List, form } = TABS[tab];
  const options = Object.keys(TABS).map((value) => ({ value, label: t(`academy.tab.${value}`) }));
  return (
    <Screen
      back
      scroll={false}
      title={t('academy.title')}
      footer={
        <Button
          icon="plus"
          label={t(`academy.add.${tab}`)}
          onPress={() => navigation.navigate(form, {})}
        />
      }>
      <Tabs options={options} value={tab} onChange={setTab} />
      <List />
    </Screen>
  );
};

export default Academy;
