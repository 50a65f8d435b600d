# The keys, the node's address and the TURN domain come from the environment; see compose.yaml.
port: 7880

rtc:
  udp_port: 7882
  tcp_port: 7881
  use_external_ip: false

turn:
  enabled: true
  # Without a UDP port, clients would be sent to third parties' STUN servers.
  udp_port: 3478
  # Clients always dial 443, which compose.yaml maps to this port.
  tls_port: 5349
  cert_file: /certificates/fullchain.pem
  key_file: /certificates/privkey.pem

room:
  # Otherwise a token that is still valid would recreate a closed room.
  auto_create: false

token_revocation:
  enabled: true

webhook:
  api_key: sutura
  urls:
    - http://api:8000/api/v1/media-server/events
