export default {
  ko: {
    tracking: '운행 중 – 위치를 공유하고 있어요',
    nextStop: {
      pickup: {
        zero: '다음 정류장은 %{stop}입니다.',
        one: '다음 정류장은 %{stop}, 한 명이 타요.',
        other: '다음 정류장은 %{stop}, %{count}명이 타요.',
      },
      dropoff: {
        zero: '다음 정류장은 %{stop}입니다.',
        one: '다음 정류장은 %{stop}, 한 명이 내려요.',
        other: '다음 정류장은 %{stop}, %{count}명이 내려요.',
      },
    },
    reminder: {
      title: '운행을 마치셨나요?',
      finished: '마지막 정류장을 지났어요. 좌석을 모두 확인하고 운행을 종료해 주세요.',
      long: '시작한 지 3시간이 지났어요. 4시간이 되면 자동으로 종료돼요.',
    },
    stopped: {
      title: '위치 공유를 멈췄어요',
      phone: '운행이 오래 켜져 있어서 자동으로 종료했어요. 좌석을 모두 확인해 주세요.',
      director: '원장님이 운행을 종료했어요.',
      server: '오랫동안 위치가 전달되지 않아 운행이 종료됐어요.',
      elsewhere: '다른 휴대폰에서 운행을 이어받았어요.',
      refused: '운행을 시작하지 못했어요. 앱을 열어 이유를 확인해 주세요.',
    },
  },
  en: {
    tracking: 'Trip in progress – location sharing',
    nextStop: {
      pickup: {
        zero: 'Next stop: %{stop}.',
        one: 'Next stop: %{stop}. One student gets on.',
        other: 'Next stop: %{stop}. %{count} students get on.',
      },
      dropoff: {
        zero: 'Next stop: %{stop}.',
        one: 'Next stop: %{stop}. One student gets off.',
        other: 'Next stop: %{stop}. %{count} students get off.',
      },
    },
    reminder: {
      title: 'Have you finished the trip?',
      finished: 'The last stop is done. Check every seat, then end the trip.',
      long: 'This trip began 3 hours ago. It ends by itself at 4 hours.',
    },
    stopped: {
      title: 'Location sharing has stopped',
      phone: 'The trip was left running, so it ended by itself. Please check every seat.',
      director: 'The director ended the trip.',
      server: 'The trip was closed because no location arrived for a long time.',
      elsewhere: 'The trip was continued on another phone.',
      refused: 'The trip could not be started. Open the app to see why.',
    },
  },
};
