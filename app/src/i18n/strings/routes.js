export default {
  ko: {
    today: '오늘의 운행',
    none: '오늘 배정된 노선이 없어요. 학원에 문의해 주세요.',
    checkAgain: '다시 확인',
    notLoaded: '노선을 불러오지 못했어요. 인터넷 연결을 확인해 주세요.',
    offline: '연결이 끊겨 저장해 둔 노선을 보여 드려요. 운행은 그대로 시작할 수 있어요.',
    missedOther: '오늘 다른 운행에 안 탔어요',
    gone: '이 노선은 오늘 배정에서 빠졌어요.',
    record: '새 노선 기록',
    needsRecording: '경로 기록 필요',
    startTrip: '운행 시작',
    markHint: {
      pickup: '이번 운행에 안 타는 학생은 이름을 눌러 주세요.',
      dropoff: '버스에 안 탄 학생은 출발 전에 이름을 눌러 주세요.',
    },
    elsewhere: {
      service: '끝나지 않은 운행이 있어요',
      recording: '끝나지 않은 경로 기록이 있어요',
      accept: '이 휴대폰에서 이어 가기',
      end: {
        label: '그 운행 종료',
        title: '끝나지 않은 운행을 종료할까요?',
        text: '다른 휴대폰의 위치 공유도 멈춰요. 학생들의 승하차 기록은 지금 상태로 남아요.',
      },
    },
  },
  en: {
    today: 'Today’s routes',
    none: 'No routes assigned today. Ask your academy.',
    checkAgain: 'Check again',
    notLoaded: 'Your routes could not be loaded. Check your connection.',
    offline: 'No connection, so these are your saved routes. You can still start a trip.',
    missedOther: 'Missed another trip today',
    gone: 'This route is no longer yours for today.',
    record: 'Record new route',
    needsRecording: 'Needs recording',
    startTrip: 'Start Trip',
    markHint: {
      pickup: 'Tap anyone who is not riding on this trip.',
      dropoff: 'Before you start, tap anyone who is not aboard.',
    },
    elsewhere: {
      service: 'A trip is still running',
      recording: 'A recording is still running',
      accept: 'Continue on this phone',
      end: {
        label: 'End that trip',
        title: 'End the running trip?',
        text: 'The other phone stops sharing its location. Each student’s record stays as it is.',
      },
    },
  },
};
