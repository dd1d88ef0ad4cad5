# One server with PostgreSQL and a TLS proxy. docs/hosting.md lists what .env holds.
name: waxfold

services:
    server:
        build: .
        restart: unless-stopped
        stop_grace_period: 30s
        env_file: .env
        environment:
            DATABASE_URL: postgres://waxfold@database/waxfold
            PGPASSWORD: ${POSTGRES_PASSWORD:?}
            # Only the proxy can reach it, and the proxy replaces X-Forwarded-For.
            TRUST_PROXY: 'true'
        volumes:
            - blobs:/blobs
        depends_on:
            database:
                condition: service_healthy

    database:
        image: postgres:17
        restart: unless-stopped
        environment:
            POSTGRES_USER: waxfold
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
        volumes:
            - database:/var/lib/postgresql/data
        healthcheck:
            test: pg_isready --host localhost --username waxfold
            interval: 5s

    proxy:
        image: caddy:2
        restart: unless-stopped
        command: caddy reverse-proxy --from ${PUBLIC_URL:?} --to server:3000
        ports:
            - '80:80'
            - '443:443'
        volumes:
            - certificates:/data

volumes:
    blobs:
    certificates:
    database:
