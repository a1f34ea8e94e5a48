name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  check:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    container:
      image: node:20-bookworm
      volumes:
        - postgres-socket:/run/postgres-service
    services:
      postgres:
        image: postgres:15
        env:
          POSTGRES_USER: root
          POSTGRES_HOST_AUTH_METHOD: trust
        # The server reaches a database without TLS only on loopback or a Unix socket.
        volumes:
          - postgres-socket:/var/run/postgresql
    steps:
      - uses: actions/checkout@v4
      - uses: mamba-org/setup-micromamba@v2
        with:
          init-shell: none
      - run: bash .ci/run --without-real-data
        env:
          DATABASE_URL: postgres://root@localhost/tabelou?host=/run/postgres-service
