cmake_minimum_required(VERSION 3.13)
project(KinoplyMedia)

set(CMAKE_CXX_STANDARD 20)

add_library(KinoplyMedia SHARED src/main/cpp/OnLoad.cpp)
include(${CMAKE_SOURCE_DIR}/../nitrogen/generated/android/KinoplyMedia+autolinking.cmake)
target_link_libraries(KinoplyMedia android log)
