import { DIALLED_HEADER, SWITCHBOARD_URI } from '../sip/telephony.settings';

export interface ProxyLayout {
  /** This machine's address, and the one that carriers see if it is behind NAT. */
  address: string;
  publicAddress: string;
  sipPort: number;
  controlPort: number;
  /** The only hosts that may be dialled through. */
  carrierHosts: string[];
  /** The only networks that calls are taken from, as CIDR ranges. */
  carrierNetworks: string[];
}

const MODULES =
  'tm sl rr pv maxfwd usrloc registrar textops siputils xhttp websocket nathelper ipops tcpops dialog';

/** Links the server's WebSocket to the carrier's UDP, with the retransmissions that SIP.js lacks. */
export function kamailioConfig(layout: ProxyLayout): string {
  const { address, publicAddress, sipPort, controlPort, carrierHosts, carrierNetworks } = layout;
  const fromCarrier = carrierNetworks
    .map((network) => `is_in_subnet("$si", "${network}")`)
    .join(' || ');
  const toCarrier = carrierHosts.map((host) => `$rd == "${host}"`).join(' || ');
  return `#!KAMAILIO
debug=0
log_stderror=yes
children=1
tcp_children=1
auto_aliases=no
tcp_accept_no_cl=yes
tcp_connection_lifetime=3605
listen=udp:${address}:${sipPort} advertise ${publicAddress}:${sipPort}
listen=tcp:127.0.0.1:${controlPort}

${MODULES.split(' ')
  .map((name) => `loadmodule "${name}.so"`)
  .join('\n')}
modparam("nathelper|registrar", "received_avp", "$avp(received)")
modparam("tm", "fr_timer", 8000)
modparam("tm", "fr_inv_timer", 600000)
modparam("dialog", "profiles_with_value", "link")
modparam("dialog", "send_bye", 1)

request_route {
  if (!mf_process_maxfwd_header("10")) { sl_send_reply("483", "Too Many Hops"); exit; }
  if (proto == WS) {
    force_rport();
    if (is_method("REGISTER")) { fix_nated_register(); save("location", "0x04"); exit; }
    if (is_present_hf("Contact")) add_contact_alias();
  } else if (proto != UDP || !(${fromCarrier})) exit;

  if (is_method("CANCEL")) { if (t_check_trans()) t_relay(); exit; }
  if (has_totag()) {
    if (loose_route()) {
      if ($du == $null) handle_ruri_alias();
      t_relay();
    } else if (is_method("ACK")) t_check_trans();
    else sl_send_reply("404", "Not Here");
    exit;
  }
  if (is_method("OPTIONS")) { sl_send_reply("200", "OK"); exit; }
  if (!is_method("INVITE")) { sl_send_reply("405", "Method Not Allowed"); exit; }
  t_check_trans();

  remove_hf("Route");
  record_route();
  dlg_manage();
  if (proto == WS) {
    if (!(${toCarrier})) { sl_send_reply("403", "Not A Configured Carrier"); exit; }
    set_dlg_profile("link", "$sp");
  } else {
    remove_hf("${DIALLED_HEADER}");
    append_hf("${DIALLED_HEADER}: $rU\\r\\n");
    if (!lookup("location", "${SWITCHBOARD_URI}")) { sl_send_reply("503", "Service Unavailable"); exit; }
    set_dlg_profile("link", "$dp");
  }
  if (!t_relay()) sl_reply_error();
}

onreply_route {
  if (proto == WS && is_present_hf("Contact")) add_contact_alias();
}

# A server that dies says no goodbye, so the calls on its link are hung up from here.
route[HANG_UP_LINK] { dlg_set_timeout_by_profile("link", "$sp", "1"); }
event_route[tcp:closed] { route(HANG_UP_LINK); }
event_route[tcp:reset] { route(HANG_UP_LINK); }

# Browsers send an Origin and the server does not, so no web page can dial through this port.
event_route[xhttp:request] {
  set_reply_close();
  set_reply_no_connect();
  if (!is_present_hf("Origin") && ws_handle_handshake()) exit;
  xhttp_reply("403", "Forbidden", "", "");
}
`;
}
