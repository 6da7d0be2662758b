export default {
  ko: {
    title: '운행 준비',
    disclosure: {
      title: '위치 정보 안내',
      when: '운행 시작부터 종료까지, 화면이 꺼져 있거나 앱을 닫아도 이 휴대폰의 위치를 수집해요.',
      who: '학원이 운행을 확인하고, 보호자에게 버스 위치와 승하차를 알리는 데만 써요.',
      never: '운행하지 않을 때는 수집하지 않아요.',
    },
    agree: '동의하고 계속',
    agreed: '동의함',
    met: '완료',
    unmet: '필요',
    denied: '위치 권한을 ‘항상 허용’해야 시작할 수 있어요.',
    location: {
      title: '위치 권한',
      detail: '‘항상 허용’과 ‘정확한 위치’를 골라 주세요.',
      mend: '위치 허용하기',
    },
    services: {
      title: '휴대폰 위치 기능',
      detail: '켜져 있어야 버스 위치를 알 수 있어요.',
      mend: '위치 기능 켜기',
    },
    notifications: {
      title: '알림',
      detail: '운행 중 표시와 원장님 메시지가 떠요.',
      mend: '알림 켜기',
    },
    battery: {
      title: '절전 예외',
      detail: '절전 중에는 위치가 끊길 수 있어요. 운행 중에는 충전기를 꽂아 주세요.',
      mend: '배터리 설정 열기',
    },
  },
  en: {
    title: 'Ready to drive',
    disclosure: {
      title: 'Your location',
      when: 'From Start Trip to End Trip, Majung collects this phone’s location, also with the screen off or the app closed.',
      who: 'It is used only to show your academy the trip, and to tell parents where the bus is.',
      never: 'Nothing is collected outside a trip.',
    },
    agree: 'Agree and continue',
    agreed: 'Agreed',
    met: 'Ready',
    unmet: 'Needed',
    denied: 'To start, set location to “Always”.',
    location: {
      title: 'Location access',
      detail: 'Choose “Always” and “Precise”.',
      mend: 'Allow location',
    },
    services: {
      title: 'Location switch',
      detail: 'The phone’s location must be on.',
      mend: 'Turn on location',
    },
    notifications: {
      title: 'Notifications',
      detail: 'They show the trip and messages.',
      mend: 'Turn on notifications',
    },
    battery: {
      title: 'Battery saving',
      detail: 'It can stop a trip, so exempt Majung. Keep the phone charging as you drive.',
      mend: 'Open battery settings',
    },
  },
};
