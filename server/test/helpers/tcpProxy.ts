import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards to the host of `targetUrl` until the test ends, and simulates outages of that host. */
export async function startTcpProxy(targetUrl: string) {
    const target = new URL(targetUrl);
    const sockets = new Set<Socket>();
    let isPaused = false;

    function forwardData(source: Socket, destination: Socket) {
        sockets.add(source);
        source.on('data', chunk => destination.write(chunk));
        source.on('error', () => destination.destroy());
        source.on('close', () => {
            sockets.delete(source);
            destination.destroy();
        });
        if (isPaused) {
            source.pause();
        }
    }

    const server = createServer(client => {
        const upstream = connect(Number(target.port || 5432), target.hostname);
        forwardData(client, upstream);
        forwardData(upstream, client);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as AddressInfo;
    const proxyUrl = new URL(targetUrl);
    proxyUrl.host = `127.0.0.1:${port}`;

    function stop() {
        server.close();
        sockets.forEach(socket => socket.destroy());
    }
    onTestFinished(stop);

    return {
        url: proxyUrl.href,
        /** Closes the open connections and refuses new ones. */
        stop,
        restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
        waitForConnection: () => once(server, 'connection'),
        /** Keeps connections open but delivers nothing, like an unresponsive host. */
        pause() {
            isPaused = true;
            sockets.forEach(socket => socket.pause());
        },
        resume() {
            isPaused = false;
            sockets.forEach(socket => socket.resume());
        },
    };
}
