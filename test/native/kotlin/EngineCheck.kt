package app.citric.audio

import app.citric.audio.midi.NoteOutput
import app.citric.audio.midi.NoteRouter
import java.io.IOException
import kotlin.math.abs

// Calls the real JNI library through NativeEngine and NoteRouter. .ci/check-kotlin runs it.

private const val SAMPLE_RATE = 48_000
private const val STEP_FRAME_COUNT = 6_000 // One sixteenth note at 120 BPM.
private const val STEP_DURATION_NS = 125_000_000L
private const val PLAIN_GATE_TICKS = 12
private const val SLIDE_GATE_TICKS = 30

private class RecordingOutput : NoteOutput {
    val messages = mutableListOf<List<Int>>()
    val timesNs = mutableListOf<Long>()

    override fun sendNote(
        message: ByteArray,
        timeNs: Long,
    ) {
        messages.add(message.map { it.toInt() and 0xFF })
        timesNs.add(timeNs)
    }
}

private object UnpluggedOutput : NoteOutput {
    override fun sendNote(
        message: ByteArray,
        timeNs: Long,
    ): Unit = throw IOException("EPIPE")
}

private fun assertEquals(
    expected: Any?,
    actual: Any?,
) = check(expected == actual) { "Expected $expected, but got $actual" }

private fun startPattern(
    gateTicks: Int,
    vararg noteNumbers: Int,
) {
    val rows = noteNumbers.map { it or (100 shl 8) or (gateTicks shl 16) }
    check(NativeEngine.setStepTable(rows.toIntArray(), 4))
    NativeEngine.startPlayback()
}

private fun renderStep(
    anchorTimeNs: Long = System.nanoTime(),
    anchorFrameOffset: Int = 0,
): FloatArray {
    val samples = FloatArray(STEP_FRAME_COUNT)
    if (NativeEngine.renderFrames(samples, anchorTimeNs, anchorFrameOffset, SAMPLE_RATE)) NoteRouter.drainMessages()
    return samples
}

private fun runCheck(
    title: String,
    body: (RecordingOutput) -> Unit,
) {
    NativeEngine.stopPlayback()
    NativeEngine.releaseNotes(System.nanoTime())
    NativeEngine.setSampleRate(SAMPLE_RATE)
    NativeEngine.setTempo(120.0)
    NativeEngine.setMidiChannel(1)
    NativeEngine.setMuted(false)
    val output = RecordingOutput()
    NoteRouter.attachOutput(output)
    println(title)
    body(output)
    NoteRouter.detachOutput(output)
}

private fun checkEngine() {
    runCheck("refuses an empty step table") {
        assertEquals(false, NativeEngine.setStepTable(IntArray(0), 4))
    }
    runCheck("reports the tempo, the playing state and the step") {
        startPattern(PLAIN_GATE_TICKS, 36, 43)
        NativeEngine.setTempo(121.5)
        repeat(3) { NativeEngine.renderFrames(FloatArray(STEP_FRAME_COUNT / 2), System.nanoTime(), 0, SAMPLE_RATE) }
        assertEquals(listOf(true, 121.5, 1), listOf(NativeEngine.isPlaying(), NativeEngine.getTempo(), NativeEngine.getStepIndex()))
    }
    runCheck("writes audio into the Kotlin array") {
        startPattern(PLAIN_GATE_TICKS, 36)
        check(renderStep().any { abs(it) > 0.05f }) { "The buffer is silent" }
    }
    runCheck("B2: sends notes on the set channel while the voice is muted") { output ->
        NativeEngine.setMuted(true)
        NativeEngine.setMidiChannel(2)
        startPattern(PLAIN_GATE_TICKS, 36)
        renderStep()
        assertEquals(listOf(listOf(0x91, 36, 100), listOf(0x81, 36, 0)), output.messages)
    }
    runCheck("times notes from an anchor that precedes the buffer") { output ->
        val anchorTimeNs = System.nanoTime()
        startPattern(PLAIN_GATE_TICKS, 36)
        renderStep(anchorTimeNs, anchorFrameOffset = -STEP_FRAME_COUNT)
        assertEquals(listOf(STEP_DURATION_NS, STEP_DURATION_NS * 3 / 2), output.timesNs.map { it - anchorTimeNs })
    }
    runCheck("plays a Monitor note, then becomes idle") { output ->
        NativeEngine.noteOn(48, 127, 50.0, true)
        NativeEngine.noteOff()
        assertEquals(false, NativeEngine.isIdle())
        repeat(8) { renderStep() }
        assertEquals(listOf(listOf(0x90, 48, 127), listOf(0x80, 48, 0)), output.messages)
        assertEquals(true, NativeEngine.isIdle())
    }
    runCheck("B19: releases a held note when rendering stops") { output ->
        startPattern(SLIDE_GATE_TICKS, 36, 43)
        renderStep()
        NativeEngine.releaseNotes(System.nanoTime())
        NoteRouter.drainMessages()
        assertEquals(listOf(listOf(0x90, 36, 100), listOf(0x80, 36, 0)), output.messages)
    }
}

private fun checkRouter() {
    runCheck("ends a held note on the old output when the output changes") { oldOutput ->
        val newOutput = RecordingOutput()
        startPattern(SLIDE_GATE_TICKS, 36, 43)
        renderStep()
        NoteRouter.attachOutput(newOutput)
        renderStep()
        assertEquals(listOf(listOf(0x90, 36, 100), listOf(0x80, 36, 0)), oldOutput.messages)
        assertEquals(listOf(listOf(0x90, 43, 100)), newOutput.messages)
    }
    runCheck("returns from a detach only after the last note-off is due") { output ->
        startPattern(SLIDE_GATE_TICKS, 36, 43)
        renderStep(anchorTimeNs = System.nanoTime() + STEP_DURATION_NS)
        NoteRouter.detachOutput(output)
        check(System.nanoTime() >= output.timesNs.last()) { "The output was detached early" }
    }
    runCheck("keeps its output when another connection closes") { output ->
        NoteRouter.detachOutput(RecordingOutput())
        startPattern(PLAIN_GATE_TICKS, 36)
        renderStep()
        assertEquals(2, output.messages.size)
    }
    runCheck("B7: sends to the next output after an unplug during a slide") { output ->
        NoteRouter.attachOutput(UnpluggedOutput)
        startPattern(SLIDE_GATE_TICKS, 36, 43)
        renderStep()
        NoteRouter.attachOutput(output)
        renderStep()
        assertEquals(listOf(listOf(0x90, 43, 100)), output.messages)
    }
}

fun main() {
    checkEngine()
    checkRouter()
}
