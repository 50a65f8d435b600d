# A media server whose traffic stays on loopback: `livekit-server --config dev/livekit.yaml`.
port: 7880
bind_addresses: [127.0.0.1]
rtc:
  node_ip: 127.0.0.1
  ips:
    includes: [127.0.0.1/32]
  udp_port: 7882
  tcp_port: 0
  use_external_ip: false
  use_ice_lite: true
  enable_loopback_candidate: true
  # Without this, clients are sent to Google's and Twilio's STUN servers. Nothing has to listen here.
  stun_servers: ["127.0.0.1:3478"]
room:
  # Otherwise a token recreates a deleted room.
  auto_create: false
keys:
  sutura-dev: development-media-secret-not-for-production
webhook:
  api_key: sutura-dev
  urls: ["http://127.0.0.1:8000/api/v1/media-server/events"]
logging:
  level: warn
