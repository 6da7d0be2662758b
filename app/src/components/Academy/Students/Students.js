import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import StudentCard from './StudentCard.js';
import { useT } from '../../../state/language.js';
import { usePagedServerData } from '../../../state/server.js';
import NameSearch from '../../Shared/NameSearch.js';
import PagedList from '../../Shared/PagedList.js';

const Students = () => {
  const t = useT();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const query = usePagedServerData('/students', { search }, { placeholderData: keepPreviousData });
  return (
    <PagedList
      query={query}
      header={<NameSearch value={typed} onChangeText={setTyped} />}
      empty={{
        icon: 'account-school',
        text: t(search ? 'academy.student.noMatch' : 'academy.student.none', { search }),
      }}
      renderCard={(student) => (
        <StudentCard
          student={student}
          onPress={() => navigation.navigate('Student', { id: student.id })}
        />
      )}
    />
  );
};

export default Students;
