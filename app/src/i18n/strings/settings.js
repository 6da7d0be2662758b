export default {
  ko: {
    who: { driver: '%{name} 기사님', director: '%{name} 원장님' },
    language: '언어',
    notifications: '알림',
    on: '켜짐',
    off: '꺼짐',
    notified: {
      driver: '원장님 메시지와 운행 상태를 알려 드려요.',
      director: '새 메시지와 확인할 일을 알려 드려요.',
    },
    notNotified: {
      driver: '운행은 할 수 있지만, 새 메시지 알림은 뜨지 않아요.',
      director: '앱은 그대로 쓸 수 있지만, 새 메시지와 확인할 일의 알림은 뜨지 않아요.',
    },
    allowNotifications: '알림 켜기',
    speech: '음성 안내',
    speechDetail: '다음 정류장과 메시지를 읽어요.',
    readyDetail: '위치 권한과 배터리 설정을 확인해요.',
    signOut: {
      label: '로그아웃',
      title: '로그아웃할까요?',
      text: '다시 로그인하려면 비밀번호(PIN)가 필요해요.',
    },
    unsent: '아직 보내지 못한 운행 기록이 있어요. 이 휴대폰에서 다시 로그인하면 보내요.',
    endTripFirst: '운행을 종료한 뒤에 로그아웃할 수 있어요.',
  },
  en: {
    who: { driver: '%{name}, driver', director: '%{name}, director' },
    language: 'Language',
    notifications: 'Notifications',
    on: 'On',
    off: 'Off',
    notified: {
      driver: 'For messages and the trip’s status.',
      director: 'For messages and anything that needs action.',
    },
    notNotified: {
      driver: 'Trips still work, but a new message will not alert you.',
      director: 'The app still works, but messages and trip alerts will not alert you.',
    },
    allowNotifications: 'Turn on notifications',
    speech: 'Spoken guidance',
    speechDetail: 'Reads out the next stop and messages.',
    readyDetail: 'Location and battery settings.',
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      text: 'You will need your PIN to sign in again.',
    },
    unsent: 'Part of a trip is still unsent. It goes up when you next sign in on this phone.',
    endTripFirst: 'End the trip before you sign out.',
  },
};
