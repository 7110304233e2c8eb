import {MATH_SKSL} from '@/data/shaderMath';

/** The contract's uniforms, in the order of `getTransitionUniforms`, with easing and frame geometry. */
export const TIMING_SKSL = `
uniform float progress;
uniform float eased;
uniform float brisk;
uniform float peak;
uniform float2 extent;
uniform float pixel;
${MATH_SKSL}
float easeIn(float time) {
  return time * time * time;
}

float easeOut(float time) {
  return 1.0 - easeIn(1.0 - time);
}

float easeInOut(float time) {
  return time < 0.5 ? 4.0 * easeIn(time) : 1.0 - 4.0 * easeIn(1.0 - time);
}

// Overshoots 1, and oscillates to rest there.
float easeSpring(float time) {
  return 1.0 - (1.0 - time) * (1.0 - time) * (1.0 + 2.0 * time) * exp(-3.0 * time * time) * cos(8.0 * time * time);
}

// The eased progress of one element. Order 0 starts first, and order 1 starts at progress = spread.
float staggerProgress(float order, float spread) {
  return smoothstep(0.0, 1.0 - spread, progress - saturate(order) * spread);
}

// The distance from the centre to the frame's last point along a unit vector.
float getReach(float2 axis) {
  return dot(abs(axis), extent);
}

// From 0 to 1 across the frame, along a unit vector.
float getAxisPosition(float2 point, float2 axis) {
  return 0.5 + 0.5 * dot(point, axis) / getReach(axis);
}

// 0 at the centre and 1 in the corners.
float getRadius(float2 point) {
  return length(point) / length(extent);
}

float getFrameDistance(float2 point) {
  return getBoxDistance(point, extent, 0.0);
}

// The frame as a card, whose corners round off in mid-transition.
float getCardDistance(float2 point) {
  return getBoxDistance(point, extent, 0.06 * min(3.0 * peak, 1.0));
}

// Tiles the plane with reflections of the frame.
float2 mirrorPoint(float2 point) {
  return (abs(mod(point / extent - 1.0, 4.0) - 2.0) - 1.0) * extent;
}

// Covers field values from 0 up to amount * limit: nothing at amount 0, and all of them at 1.
float growRegion(float field, float limit, float amount) {
  return getCoverage(field - mix(-pixel, limit + pixel, amount));
}

// A soft front that passes order 0 first and order 1 last.
float sweepFront(float order, float softness) {
  return smoothstep(0.0, softness, mix(progress, eased, 0.25) * (1.0 + softness) - saturate(order));
}
`;

/** The two inputs, and colour operations that keep a premultiplied colour's alpha. */
export const INPUTS_SKSL = `
uniform shader from;
uniform shader to;
// The outgoing input before the midpoint, and the incoming one after it.
uniform shader current;

float2 clampToFrame(float2 point) {
  return clamp(point, 0.5 * pixel - extent, extent - 0.5 * pixel);
}

half4 sampleFrom(float2 point) {
  return from.eval(clampToFrame(point));
}

half4 sampleTo(float2 point) {
  return to.eval(clampToFrame(point));
}

half4 mixInputs(float2 point, float amount) {
  return mix(sampleFrom(point), sampleTo(point), amount);
}

// As mixInputs, with depth: the outgoing picture pushes in and dims, and the incoming one settles.
half4 revealIncoming(float2 point, float amount) {
  half4 outgoing = sampleFrom(point * (1.0 - 0.06 * eased));
  outgoing.rgb *= 1.0 - 0.3 * eased;
  return mix(outgoing, sampleTo(point * (0.9 + 0.1 * eased)), amount);
}

// A short dissolve at the midpoint. Outside it, only one input is sampled.
half4 cutBetween(float2 fromPoint, float2 toPoint) {
  float amount = smoothstep(0.43, 0.57, progress);
  half4 color = half4(0.0);
  if (amount < 1.0) {
    color += sampleFrom(mirrorPoint(fromPoint)) * (1.0 - amount);
  }
  if (amount > 0.0) {
    color += sampleTo(mirrorPoint(toPoint)) * amount;
  }
  return color;
}

half4 sampleCut(float2 point) {
  return cutBetween(point, point);
}

// A hard cut at the midpoint, for designs that take several samples.
half4 sampleCurrent(float2 point) {
  return current.eval(clampToFrame(mirrorPoint(point)));
}

// Takes red from one side of the point, and green and blue from the other.
half4 splitChannels(float2 point, float2 offset) {
  half4 warm = sampleCurrent(point + offset);
  half4 cool = sampleCurrent(point - offset);
  return half4(warm.r, cool.gb, max(warm.a, cool.a));
}

// Both inputs edge to edge, moved along a unit axis. The incoming one is in place at amount 1.
half4 sampleStrip(float2 point, float2 axis, float amount) {
  float reach = getReach(axis);
  float2 moved = point - axis * 2.0 * reach * amount;
  half4 incoming = sampleTo(mirrorPoint(moved + axis * 2.0 * reach));
  return mix(sampleFrom(moved), incoming, getCoverage(dot(moved, axis) + reach));
}

half4 shadeColor(float4 color, float gain) {
  return half4(min(color.rgb * gain, color.a), color.a);
}

half4 addLight(float4 color, float3 light) {
  return half4(color.rgb + (color.a - color.rgb) * saturate(light), color.a);
}

half4 paintColor(float4 color, float3 paint, float amount) {
  return half4(mix(color.rgb, saturate(paint) * color.a, amount), color.a);
}

float3 getStraightColor(float4 color) {
  return color.rgb / max(color.a, 0.001);
}

// Shows card inside a signed distance, and its shadow on the picture below outside it.
half4 stackCard(half4 card, float edgeDistance, half4 below) {
  float falloff = saturate(1.0 - edgeDistance * 5.0);
  float shadow = 0.5 * min(4.0 * peak, 1.0) * card.a * easeIn(falloff);
  return mix(shadeColor(below, 1.0 - shadow), card, getCoverage(edgeDistance));
}
`;

/** Planes in perspective. z points away from the viewer, and the frame rests at z = 0. */
export const PERSPECTIVE_SKSL = `
struct Face {
  float2 point;
  float2 footprint;
  float depth;
  float light;
  bool isFront;
};

// Turns the front of a plane toward a unit axis.
float3x3 turnToward(float2 axis, float angle) {
  float2 shrink = axis * (cos(angle) - 1.0);
  float2 lift = axis * sin(angle);
  return float3x3(
    float3(float2(1.0, 0.0) + shrink * axis.x, lift.x),
    float3(float2(0.0, 1.0) + shrink * axis.y, lift.y),
    float3(-lift, cos(angle)));
}

// Intersects the view ray with the frame's plane, rotated about pivot and then moved by offset.
Face projectFace(float2 point, float3x3 rotation, float3 pivot, float3 offset) {
  float eyeDistance = 3.2 * max(extent.x, extent.y);
  float3 eye = (float3(0.0, 0.0, -eyeDistance) - offset - pivot) * rotation + pivot;
  float3 ray = float3(point, eyeDistance) * rotation;
  float slope = abs(ray.z) < 1e-4 ? 1e-4 : ray.z;
  float2 heading = ray.xy / slope;
  float3 stepX = float3(pixel, 0.0, 0.0) * rotation;
  float3 stepY = float3(0.0, pixel, 0.0) * rotation;
  Face face;
  face.depth = -eye.z / slope;
  face.point = eye.xy - heading * eye.z;
  face.footprint = abs(face.depth) * (abs(stepX.xy - heading * stepX.z) + abs(stepY.xy - heading * stepY.z)) + 1e-6;
  float nearness = dot(clamp(face.point / extent, -1.0, 1.0), rotation[2].xy);
  face.light = 0.45 + 0.55 * abs(rotation[2].z) + 0.22 * nearness;
  face.isFront = eye.z < 0.0;
  return face;
}

float getFaceCoverage(Face face, float2 halfSize) {
  float2 inside = saturate((halfSize - abs(face.point)) / face.footprint + 0.5);
  return face.depth > 0.0 ? inside.x * inside.y : 0.0;
}

// Shows color, lit, on the front of a frame-sized face.
half4 stackFace(half4 color, Face face, half4 below) {
  return mix(below, shadeColor(color, face.light), face.isFront ? getFaceCoverage(face, extent) : 0.0);
}

// Both inputs on their own faces, the nearer one on top.
half4 drawFaces(Face outgoing, Face incoming) {
  half4 fromColor = sampleFrom(outgoing.point);
  half4 toColor = sampleTo(incoming.point);
  return outgoing.depth < incoming.depth
    ? stackFace(fromColor, outgoing, stackFace(toColor, incoming, half4(0.0)))
    : stackFace(toColor, incoming, stackFace(fromColor, outgoing, half4(0.0)));
}

// A face that turns toward axis about center, with the incoming picture on its back.
half4 sampleTwoSided(Face face, float2 axis, float2 center) {
  float2 local = face.isFront ? face.point : reflect(face.point, axis);
  return shadeColor(mixInputs(center + local, face.isFront ? 0.0 : 1.0), face.light);
}
`;
