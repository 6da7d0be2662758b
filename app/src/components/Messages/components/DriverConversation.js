import { View } from 'react-native';

import Composer from './Composer.js';
import MessageList from './MessageList.js';
import QuickPhrases from './QuickPhrases.js';
import { useT } from '../../../state/language.js';
import { useConversation } from '../../../state/messages.js';
import { makeStyles } from '../../../styles/theme.js';
import Footer from '../../Shared/Footer.js';

/** The body of the Messages sheet. */
const DriverConversation = ({ threadId }) => {
  const styles = useStyles();
  const t = useT();
  const conversation = useConversation(threadId);
  return (
    <View style={styles.body}>
      <MessageList
        threadId={threadId}
        conversation={conversation}
        emptyText={t('messages.emptyForDriver')}
      />
      <QuickPhrases threadId={threadId} />
      <Footer>
        <Composer threadId={threadId} />
      </Footer>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  body: { flex: 1, backgroundColor: colors.ground },
}));

export default DriverConversation;
