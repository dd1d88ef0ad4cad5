import { spawn } from 'node:child_process'
import { createInterface } from 'node:readline'
import { setTimeout as sleep } from 'node:timers/promises'

const PATIENCE_MS = 90_000
const running = new Set()

process.on('exit', () => running.forEach(child => child.kill()))

/** Starts a program, and resolves once `readyUrl` answers. Its output goes to `logs`. */
export async function startProgram(
	command,
	args,
	{ readyUrl, env = {}, cwd = undefined, logs = [] }
) {
	const child = spawn(command, args, {
		cwd,
		env: { PATH: process.env.PATH, ...env }
	})
	running.add(child)
	child.on('error', error => logs.push(error.message))
	const exited = new Promise(resolve => child.on('close', resolve)).finally(
		() => running.delete(child)
	)
	for (const output of [child.stdout, child.stderr])
		createInterface(output).on('line', line => logs.push(line))

	/** Resolves to the exit status. */
	function stop(signal = 'SIGTERM') {
		child.kill(signal)
		return exited
	}

	const signal = AbortSignal.timeout(PATIENCE_MS)
	while (
		!(await fetch(readyUrl, { method: 'HEAD', signal }).catch(() => null))
	) {
		if (signal.aborted || !running.has(child)) {
			await stop('SIGKILL')
			throw new Error(
				`${command} did not start:\n${logs.slice(-20).join('\n')}`
			)
		}
		await sleep(50)
	}
	return { pid: child.pid, stop }
}
