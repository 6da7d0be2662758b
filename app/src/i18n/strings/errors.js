// Keyed by the `code` of the server's refusals.
export default {
  ko: {
    offline: '인터넷에 연결되지 않았어요. 연결을 확인하고 다시 시도해 주세요.',
    unknown: '문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    wrong_pin: '휴대폰 번호 또는 비밀번호가 맞지 않아요.',
    bad_input: '입력한 내용을 다시 확인해 주세요.',
    signed_out: '비밀번호(PIN)를 다시 입력해 주세요.',
    not_found: '찾을 수 없어요. 이미 삭제되었을 수 있어요.',
    driver_busy: '이미 진행 중인 운행이 있어요.',
    route_busy: '이 노선은 이미 운행 중이에요.',
    no_stops: '이 노선에는 아직 정류장이 없어요.',
    late_undo: '2분이 지나 원장님만 고칠 수 있어요.',
  },
  en: {
    offline: 'No connection. Check it and try again.',
    unknown: 'Something went wrong. Try again in a moment.',
    wrong_pin: 'Phone number or PIN is incorrect.',
    bad_input: 'Check what you entered.',
    signed_out: 'Enter your PIN again.',
    not_found: 'This could not be found. It may have been removed.',
    driver_busy: 'You already have a trip running.',
    route_busy: 'This route already has a trip running.',
    no_stops: 'This route has no stops yet.',
    late_undo: 'After 2 minutes, only the director can change this.',
  },
};
